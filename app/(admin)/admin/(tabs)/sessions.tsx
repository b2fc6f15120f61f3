export { SessionsScreen as default } from "@/components/review/list/SessionsScreen";
