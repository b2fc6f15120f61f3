export { TakeOverScreen as default } from "@/components/handover/TakeOverScreen";
