/** The library loads on first use, which keeps it out of the server's start. */
export async function renderQrCode(text: string, type: "svg" | "terminal"): Promise<string> {
  const { default: QRCode } = await import("qrcode");
  return QRCode.toString(text, type === "terminal" ? { type, small: true } : { type });
}
