export { VerifyScreen as default } from "@/components/system/VerifyScreen";
