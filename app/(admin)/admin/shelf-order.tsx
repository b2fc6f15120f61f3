export { ShelfOrderScreen as default } from "@/components/products/ShelfOrderScreen";
