export function SellerCountHost(): null {
  return null;
}
