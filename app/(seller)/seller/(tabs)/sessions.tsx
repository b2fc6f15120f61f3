export { SessionListScreen as default } from "@/components/seller/SessionListScreen";
