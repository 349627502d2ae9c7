export { MeasurementPage as default } from "@/pages/MeasurementPage";
