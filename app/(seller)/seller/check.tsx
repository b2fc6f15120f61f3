export { CheckScreen as default } from "@/components/handover/CheckScreen";
