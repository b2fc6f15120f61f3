export { TakingsListScreen as default } from "@/components/seller/TakingsListScreen";
