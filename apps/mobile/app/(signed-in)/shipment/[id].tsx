export { ShipmentPage as default } from "@/pages/ShipmentPage";
