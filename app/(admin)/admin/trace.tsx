export { TraceScreen as default } from "@/components/reports/trace/TraceScreen";
