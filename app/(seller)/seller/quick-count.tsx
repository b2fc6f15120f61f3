export { QuickCountScreen as default } from "@/components/count/QuickCountScreen";
