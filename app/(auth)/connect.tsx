export { ConnectScreen as default } from "@/components/auth/ConnectScreen";
