export { ResultPage as default } from "@/pages/ResultPage";
