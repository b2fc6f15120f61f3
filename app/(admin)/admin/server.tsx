export { ServerScreen as default } from "@/components/system/ServerScreen";
