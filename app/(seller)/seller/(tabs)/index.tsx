export { HomeScreen as default } from "@/components/seller/HomeScreen";
