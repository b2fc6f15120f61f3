export { ProductCountScreen as default } from "@/components/count/QuickCountScreen";
