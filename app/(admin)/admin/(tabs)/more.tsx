export { MoreScreen as default } from "@/components/admin/MoreScreen";
