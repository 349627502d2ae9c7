export { CameraTroubleState } from "./CameraTroubleState";
export { useCameraAccess } from "./useCameraAccess";
