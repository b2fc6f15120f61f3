export { BackupsScreen as default } from "@/components/system/BackupsScreen";
