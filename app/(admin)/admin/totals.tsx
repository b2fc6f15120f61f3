export { ProductTotalsScreen as default } from "@/components/dashboard/ProductTotalsScreen";
