import * as z from "zod";

export const systemContracts = {
  getServerAddresses: {
    summary: "List the server's addresses on the shop's network, each with its QR code",
    response: z.object({ items: z.array(z.object({ url: z.string(), qrSvg: z.string() })) }),
  },
};
