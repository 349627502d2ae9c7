/**
 * Made from the server's OpenAPI file by `npm run generate`. Do not edit.
 */
import { sendCall } from '../sendCall';
import type { BodyType } from '../sendCall';
export type ApiFailureInputCode = typeof ApiFailureInputCode[keyof typeof ApiFailureInputCode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ApiFailureInputCode = {
  invalid_request: 'invalid_request',
  wrong_code: 'wrong_code',
  code_expired: 'code_expired',
  unauthorized: 'unauthorized',
  not_found: 'not_found',
  snapshot_mismatch: 'snapshot_mismatch',
  account_deleted: 'account_deleted',
  too_large: 'too_large',
  unsupported_type: 'unsupported_type',
  too_many_requests: 'too_many_requests',
  internal: 'internal',
  unavailable: 'unavailable',
} as const;

export interface ApiFailureInput {
  code: ApiFailureInputCode;
  message: string;
  requestId: string;
  retryAfterSeconds?: number;
}

export type UserDefaultsInputDefaultLengthUnit = typeof UserDefaultsInputDefaultLengthUnit[keyof typeof UserDefaultsInputDefaultLengthUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultsInputDefaultLengthUnit = {
  in: 'in',
  cm: 'cm',
} as const;

export type UserDefaultsInputDefaultWeightUnit = typeof UserDefaultsInputDefaultWeightUnit[keyof typeof UserDefaultsInputDefaultWeightUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultsInputDefaultWeightUnit = {
  lb: 'lb',
  kg: 'kg',
} as const;

export type UserDefaultsInputDefaultHandlingUnit = typeof UserDefaultsInputDefaultHandlingUnit[keyof typeof UserDefaultsInputDefaultHandlingUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultsInputDefaultHandlingUnit = {
  pallet: 'pallet',
  crate: 'crate',
  carton: 'carton',
  other: 'other',
} as const;

export type UserDefaultsInputParcelDivisor = typeof UserDefaultsInputParcelDivisor[keyof typeof UserDefaultsInputParcelDivisor];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultsInputParcelDivisor = {
  NUMBER_139: 139,
  NUMBER_166: 166,
} as const;

export interface UserDefaultsInput {
  defaultLengthUnit: UserDefaultsInputDefaultLengthUnit;
  defaultWeightUnit: UserDefaultsInputDefaultWeightUnit;
  defaultHandlingUnit: UserDefaultsInputDefaultHandlingUnit;
  parcelDivisor: UserDefaultsInputParcelDivisor;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
}

export type UserInputDefaultLengthUnit = typeof UserInputDefaultLengthUnit[keyof typeof UserInputDefaultLengthUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserInputDefaultLengthUnit = {
  in: 'in',
  cm: 'cm',
} as const;

export type UserInputDefaultWeightUnit = typeof UserInputDefaultWeightUnit[keyof typeof UserInputDefaultWeightUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserInputDefaultWeightUnit = {
  lb: 'lb',
  kg: 'kg',
} as const;

export type UserInputDefaultHandlingUnit = typeof UserInputDefaultHandlingUnit[keyof typeof UserInputDefaultHandlingUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserInputDefaultHandlingUnit = {
  pallet: 'pallet',
  crate: 'crate',
  carton: 'carton',
  other: 'other',
} as const;

export type UserInputParcelDivisor = typeof UserInputParcelDivisor[keyof typeof UserInputParcelDivisor];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserInputParcelDivisor = {
  NUMBER_139: 139,
  NUMBER_166: 166,
} as const;

export interface UserInput {
  id: string;
  email: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$ */
  createdAt: string;
  defaultLengthUnit: UserInputDefaultLengthUnit;
  defaultWeightUnit: UserInputDefaultWeightUnit;
  defaultHandlingUnit: UserInputDefaultHandlingUnit;
  parcelDivisor: UserInputParcelDivisor;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
}

export interface SessionInput {
  accessToken: string;
  refreshToken: string;
  user: UserInput;
}

export interface PurgedRecordInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$ */
  id: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
  deleted: boolean;
}

export type MeasurementInputHandlingUnit = typeof MeasurementInputHandlingUnit[keyof typeof MeasurementInputHandlingUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeasurementInputHandlingUnit = {
  pallet: 'pallet',
  crate: 'crate',
  carton: 'carton',
  other: 'other',
} as const;

export type MeasurementInputEnteredLengthUnit = typeof MeasurementInputEnteredLengthUnit[keyof typeof MeasurementInputEnteredLengthUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeasurementInputEnteredLengthUnit = {
  in: 'in',
  cm: 'cm',
} as const;

export type MeasurementInputEnteredWeightUnit = typeof MeasurementInputEnteredWeightUnit[keyof typeof MeasurementInputEnteredWeightUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeasurementInputEnteredWeightUnit = {
  lb: 'lb',
  kg: 'kg',
} as const;

export type MeasurementInputCaptureMethod = typeof MeasurementInputCaptureMethod[keyof typeof MeasurementInputCaptureMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeasurementInputCaptureMethod = {
  ar: 'ar',
  manual: 'manual',
} as const;

export type MeasurementInputScanScale = typeof MeasurementInputScanScale[keyof typeof MeasurementInputScanScale];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeasurementInputScanScale = {
  pallet: 'pallet',
  sheet: 'sheet',
  edge: 'edge',
  phoneHeight: 'phoneHeight',
} as const;

export type MeasurementInputScanMarginIn = {
  /**
   * @minimum 0
   * @nullable
   */
  length: number | null;
  /**
   * @minimum 0
   * @nullable
   */
  width: number | null;
  /**
   * @minimum 0
   * @nullable
   */
  height: number | null;
};

export type MeasurementInputScanOutlineFloorLeft = {
  x: number;
  y: number;
};

export type MeasurementInputScanOutlineFloorNear = {
  x: number;
  y: number;
};

export type MeasurementInputScanOutlineFloorRight = {
  x: number;
  y: number;
};

export type MeasurementInputScanOutlineFloorFar = {
  x: number;
  y: number;
};

export type MeasurementInputScanOutlineFloor = {
  left: MeasurementInputScanOutlineFloorLeft;
  near: MeasurementInputScanOutlineFloorNear;
  right: MeasurementInputScanOutlineFloorRight;
  far: MeasurementInputScanOutlineFloorFar;
};

export type MeasurementInputScanOutlineTopLeft = {
  x: number;
  y: number;
};

export type MeasurementInputScanOutlineTopNear = {
  x: number;
  y: number;
};

export type MeasurementInputScanOutlineTopRight = {
  x: number;
  y: number;
};

export type MeasurementInputScanOutlineTopFar = {
  x: number;
  y: number;
};

export type MeasurementInputScanOutlineTop = {
  left: MeasurementInputScanOutlineTopLeft;
  near: MeasurementInputScanOutlineTopNear;
  right: MeasurementInputScanOutlineTopRight;
  far: MeasurementInputScanOutlineTopFar;
};

/**
 * @nullable
 */
export type MeasurementInputScanOutline = {
  /** @minimum 1 */
  widthPx: number;
  /** @minimum 1 */
  heightPx: number;
  floor: MeasurementInputScanOutlineFloor;
  top: MeasurementInputScanOutlineTop;
} | null;

/**
 * @nullable
 */
export type MeasurementInputScan = {
  scale: MeasurementInputScanScale;
  marginIn: MeasurementInputScanMarginIn;
  /** @nullable */
  outline: MeasurementInputScanOutline;
} | null;

export interface MeasurementInput {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$ */
  id: string;
  /** @maxLength 40 */
  reference: string;
  handlingUnit: MeasurementInputHandlingUnit;
  /**
   * @minimum 1
   * @maximum 999
   */
  pieces: number;
  /**
   * @minimum 0.999998
   * @maximum 600
   */
  lengthIn: number;
  /**
   * @minimum 0.999998
   * @maximum 600
   */
  widthIn: number;
  /**
   * @minimum 0.999998
   * @maximum 600
   */
  heightIn: number;
  enteredLengthUnit: MeasurementInputEnteredLengthUnit;
  /**
   * @minimum 0.1
   * @maximum 50000
   */
  weightLbPerPiece: number;
  enteredWeightUnit: MeasurementInputEnteredWeightUnit;
  /** @minimum 0 */
  totalWeightLb: number;
  /** @minimum 0 */
  cubicFeet: number;
  /** @minimum 0 */
  densityPcf: number;
  freightClass: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  classStandardVersion: string;
  captureMethod: MeasurementInputCaptureMethod;
  /**
   * @minimum 0
   * @maximum 1
   * @nullable
   */
  scanConfidence?: number | null;
  /**
   * @nullable
   * @pattern ^[0-9a-f]{64}$
   */
  snapshotRef?: string | null;
  /** @maxLength 500 */
  notes: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  createdAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  editedAt?: string;
  deleted: boolean;
  /** @nullable */
  scan?: MeasurementInputScan;
}

export type PushResultInputStatus = typeof PushResultInputStatus[keyof typeof PushResultInputStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PushResultInputStatus = {
  ok: 'ok',
  refused: 'refused',
} as const;

export interface PushResultInput {
  id: string;
  status: PushResultInputStatus;
  reason?: string;
}

/**
 * Two cursors with nothing between them but this push's records, just as sent.
 */
export interface OwnChangesInput {
  from: string;
  to: string;
}

export interface PushAnswerInput {
  results: PushResultInput[];
  ownChanges?: OwnChangesInput;
}

export type ClassTableInputBandsItem = {
  /** @minimum 0 */
  minPcf: number;
  /** @nullable */
  maxPcf: number | null;
  /** @pattern ^[1-9]\d{0,3}(\.\d{1,2})?$ */
  freightClass: string;
};

export interface ClassTableInput {
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  version: string;
  /** @minItems 1 */
  bands: ClassTableInputBandsItem[];
}

export type PullAnswerInputRecordsItem = MeasurementInput | PurgedRecordInput;

export interface PullAnswerInput {
  records: PullAnswerInputRecordsItem[];
  cursor: string;
  hasMore: boolean;
  /** How many records come after this page. */
  remaining: number;
  /** The server was restored, and this page starts from zero. */
  epochChanged: boolean;
  defaults: UserDefaultsInput;
  /** The versions that the phone lacks, oldest first. */
  classTables: ClassTableInput[];
}

export type ApiFailureCode = typeof ApiFailureCode[keyof typeof ApiFailureCode];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ApiFailureCode = {
  invalid_request: 'invalid_request',
  wrong_code: 'wrong_code',
  code_expired: 'code_expired',
  unauthorized: 'unauthorized',
  not_found: 'not_found',
  snapshot_mismatch: 'snapshot_mismatch',
  account_deleted: 'account_deleted',
  too_large: 'too_large',
  unsupported_type: 'unsupported_type',
  too_many_requests: 'too_many_requests',
  internal: 'internal',
  unavailable: 'unavailable',
} as const;

export interface ApiFailure {
  code: ApiFailureCode;
  message: string;
  requestId: string;
  retryAfterSeconds?: number;
}

export type UserDefaultsDefaultLengthUnit = typeof UserDefaultsDefaultLengthUnit[keyof typeof UserDefaultsDefaultLengthUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultsDefaultLengthUnit = {
  in: 'in',
  cm: 'cm',
} as const;

export type UserDefaultsDefaultWeightUnit = typeof UserDefaultsDefaultWeightUnit[keyof typeof UserDefaultsDefaultWeightUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultsDefaultWeightUnit = {
  lb: 'lb',
  kg: 'kg',
} as const;

export type UserDefaultsDefaultHandlingUnit = typeof UserDefaultsDefaultHandlingUnit[keyof typeof UserDefaultsDefaultHandlingUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultsDefaultHandlingUnit = {
  pallet: 'pallet',
  crate: 'crate',
  carton: 'carton',
  other: 'other',
} as const;

export type UserDefaultsParcelDivisor = typeof UserDefaultsParcelDivisor[keyof typeof UserDefaultsParcelDivisor];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultsParcelDivisor = {
  NUMBER_139: 139,
  NUMBER_166: 166,
} as const;

export interface UserDefaults {
  defaultLengthUnit: UserDefaultsDefaultLengthUnit;
  defaultWeightUnit: UserDefaultsDefaultWeightUnit;
  defaultHandlingUnit: UserDefaultsDefaultHandlingUnit;
  parcelDivisor: UserDefaultsParcelDivisor;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
}

export type UserDefaultLengthUnit = typeof UserDefaultLengthUnit[keyof typeof UserDefaultLengthUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultLengthUnit = {
  in: 'in',
  cm: 'cm',
} as const;

export type UserDefaultWeightUnit = typeof UserDefaultWeightUnit[keyof typeof UserDefaultWeightUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultWeightUnit = {
  lb: 'lb',
  kg: 'kg',
} as const;

export type UserDefaultHandlingUnit = typeof UserDefaultHandlingUnit[keyof typeof UserDefaultHandlingUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserDefaultHandlingUnit = {
  pallet: 'pallet',
  crate: 'crate',
  carton: 'carton',
  other: 'other',
} as const;

export type UserParcelDivisor = typeof UserParcelDivisor[keyof typeof UserParcelDivisor];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const UserParcelDivisor = {
  NUMBER_139: 139,
  NUMBER_166: 166,
} as const;

export interface User {
  id: string;
  email: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z))$ */
  createdAt: string;
  defaultLengthUnit: UserDefaultLengthUnit;
  defaultWeightUnit: UserDefaultWeightUnit;
  defaultHandlingUnit: UserDefaultHandlingUnit;
  parcelDivisor: UserParcelDivisor;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
}

export interface Session {
  accessToken: string;
  refreshToken: string;
  user: User;
}

export interface PurgedRecord {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$ */
  id: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
  deleted: boolean;
}

export type MeasurementHandlingUnit = typeof MeasurementHandlingUnit[keyof typeof MeasurementHandlingUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeasurementHandlingUnit = {
  pallet: 'pallet',
  crate: 'crate',
  carton: 'carton',
  other: 'other',
} as const;

export type MeasurementEnteredLengthUnit = typeof MeasurementEnteredLengthUnit[keyof typeof MeasurementEnteredLengthUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeasurementEnteredLengthUnit = {
  in: 'in',
  cm: 'cm',
} as const;

export type MeasurementEnteredWeightUnit = typeof MeasurementEnteredWeightUnit[keyof typeof MeasurementEnteredWeightUnit];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeasurementEnteredWeightUnit = {
  lb: 'lb',
  kg: 'kg',
} as const;

export type MeasurementCaptureMethod = typeof MeasurementCaptureMethod[keyof typeof MeasurementCaptureMethod];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeasurementCaptureMethod = {
  ar: 'ar',
  manual: 'manual',
} as const;

export type MeasurementScanScale = typeof MeasurementScanScale[keyof typeof MeasurementScanScale];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MeasurementScanScale = {
  pallet: 'pallet',
  sheet: 'sheet',
  edge: 'edge',
  phoneHeight: 'phoneHeight',
} as const;

export type MeasurementScanMarginIn = {
  /**
   * @minimum 0
   * @nullable
   */
  length: number | null;
  /**
   * @minimum 0
   * @nullable
   */
  width: number | null;
  /**
   * @minimum 0
   * @nullable
   */
  height: number | null;
};

export type MeasurementScanOutlineFloorLeft = {
  x: number;
  y: number;
};

export type MeasurementScanOutlineFloorNear = {
  x: number;
  y: number;
};

export type MeasurementScanOutlineFloorRight = {
  x: number;
  y: number;
};

export type MeasurementScanOutlineFloorFar = {
  x: number;
  y: number;
};

export type MeasurementScanOutlineFloor = {
  left: MeasurementScanOutlineFloorLeft;
  near: MeasurementScanOutlineFloorNear;
  right: MeasurementScanOutlineFloorRight;
  far: MeasurementScanOutlineFloorFar;
};

export type MeasurementScanOutlineTopLeft = {
  x: number;
  y: number;
};

export type MeasurementScanOutlineTopNear = {
  x: number;
  y: number;
};

export type MeasurementScanOutlineTopRight = {
  x: number;
  y: number;
};

export type MeasurementScanOutlineTopFar = {
  x: number;
  y: number;
};

export type MeasurementScanOutlineTop = {
  left: MeasurementScanOutlineTopLeft;
  near: MeasurementScanOutlineTopNear;
  right: MeasurementScanOutlineTopRight;
  far: MeasurementScanOutlineTopFar;
};

/**
 * @nullable
 */
export type MeasurementScanOutline = {
  /** @minimum 1 */
  widthPx: number;
  /** @minimum 1 */
  heightPx: number;
  floor: MeasurementScanOutlineFloor;
  top: MeasurementScanOutlineTop;
} | null;

/**
 * @nullable
 */
export type MeasurementScan = {
  scale: MeasurementScanScale;
  marginIn: MeasurementScanMarginIn;
  /** @nullable */
  outline: MeasurementScanOutline;
} | null;

export interface Measurement {
  /** @pattern ^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12})$ */
  id: string;
  /** @maxLength 40 */
  reference: string;
  handlingUnit: MeasurementHandlingUnit;
  /**
   * @minimum 1
   * @maximum 999
   */
  pieces: number;
  /**
   * @minimum 0.999998
   * @maximum 600
   */
  lengthIn: number;
  /**
   * @minimum 0.999998
   * @maximum 600
   */
  widthIn: number;
  /**
   * @minimum 0.999998
   * @maximum 600
   */
  heightIn: number;
  enteredLengthUnit: MeasurementEnteredLengthUnit;
  /**
   * @minimum 0.1
   * @maximum 50000
   */
  weightLbPerPiece: number;
  enteredWeightUnit: MeasurementEnteredWeightUnit;
  /** @minimum 0 */
  totalWeightLb: number;
  /** @minimum 0 */
  cubicFeet: number;
  /** @minimum 0 */
  densityPcf: number;
  freightClass: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  classStandardVersion: string;
  captureMethod: MeasurementCaptureMethod;
  /**
   * @minimum 0
   * @maximum 1
   * @nullable
   */
  scanConfidence: number | null;
  /**
   * @nullable
   * @pattern ^[0-9a-f]{64}$
   */
  snapshotRef: string | null;
  /** @maxLength 500 */
  notes: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  createdAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  updatedAt: string;
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))T(?:(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|([+-](?:[01]\d|2[0-3]):[0-5]\d)))$ */
  editedAt?: string;
  deleted: boolean;
  /** @nullable */
  scan?: MeasurementScan;
}

export type PushResultStatus = typeof PushResultStatus[keyof typeof PushResultStatus];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PushResultStatus = {
  ok: 'ok',
  refused: 'refused',
} as const;

export interface PushResult {
  id: string;
  status: PushResultStatus;
  reason?: string;
}

/**
 * Two cursors with nothing between them but this push's records, just as sent.
 */
export interface OwnChanges {
  from: string;
  to: string;
}

export interface PushAnswer {
  results: PushResult[];
  ownChanges?: OwnChanges;
}

export type ClassTableBandsItem = {
  /** @minimum 0 */
  minPcf: number;
  /** @nullable */
  maxPcf: number | null;
  /** @pattern ^[1-9]\d{0,3}(\.\d{1,2})?$ */
  freightClass: string;
};

export interface ClassTable {
  /** @pattern ^(?:(?:\d\d[2468][048]|\d\d[13579][26]|\d\d0[48]|[02468][048]00|[13579][26]00)-02-29|\d{4}-(?:(?:0[13578]|1[02])-(?:0[1-9]|[12]\d|3[01])|(?:0[469]|11)-(?:0[1-9]|[12]\d|30)|(?:02)-(?:0[1-9]|1\d|2[0-8])))$ */
  version: string;
  /** @minItems 1 */
  bands: ClassTableBandsItem[];
}

export type PullAnswerRecordsItem = Measurement | PurgedRecord;

export interface PullAnswer {
  records: PullAnswerRecordsItem[];
  cursor: string;
  hasMore: boolean;
  /** How many records come after this page. */
  remaining: number;
  /** The server was restored, and this page starts from zero. */
  epochChanged: boolean;
  defaults: UserDefaults;
  /** The versions that the phone lacks, oldest first. */
  classTables: ClassTable[];
}

export type CheckHealth200 = {
  ok: boolean;
};

export type StartSignInBody = {
  email: string;
};

export type StartSignIn200 = {
  resendAfterSeconds: number;
};

export type VerifySignInBodyCode = string | number;

export type VerifySignInBody = {
  email: string;
  code: VerifySignInBodyCode;
};

export type ListProviders200ProvidersItem = typeof ListProviders200ProvidersItem[keyof typeof ListProviders200ProvidersItem];


// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListProviders200ProvidersItem = {
  google: 'google',
  apple: 'apple',
} as const;

export type ListProviders200 = {
  providers: ListProviders200ProvidersItem[];
};

export type VisitProviderParams = {
/**
 * @pattern ^[\w-]{43}$
 */
codeChallenge: string;
returnTo: string;
};

export type ReturnFromProviderParams = {
state: string;
};

export type ReturnFromProviderByPostBody = {
  state: string;
  [key: string]: string;
};

export type RedeemSignInBody = {
  code: string;
  /**
   * @minLength 43
   * @maxLength 128
   */
  codeVerifier: string;
};

export type RefreshSessionBody = {
  refreshToken: string;
};

export type SignOutBody = {
  refreshToken: string;
};

export type PushRecordsBodyItem = MeasurementInput | PurgedRecordInput;

export type PullRecordsParams = {
/**
 * The last pull's cursor. The first pull has none.
 * @pattern ^[0-9a-f-]{36}(\.\d{1,15}){2}$
 */
since?: string;
/**
 * The class table versions that the phone has, with commas between them.
 */
classTables?: string;
};

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Answers 200 when the database does
 */
export const checkHealth = (
    
 options: SecondParameter<typeof sendCall<CheckHealth200>>,) => {
      return sendCall<CheckHealth200>(
      {url: `/health`, method: 'GET'
    },
      options);
    }
  
/**
 * @summary Emails a six-digit code
 */
export const startSignIn = (
    startSignInBody: BodyType<StartSignInBody>,
 options: SecondParameter<typeof sendCall<StartSignIn200>>,) => {
      return sendCall<StartSignIn200>(
      {url: `/auth/start`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: startSignInBody
    },
      options);
    }
  
/**
 * @summary Trades an emailed code for tokens
 */
export const verifySignIn = (
    verifySignInBody: BodyType<VerifySignInBody>,
 options: SecondParameter<typeof sendCall<Session>>,) => {
      return sendCall<Session>(
      {url: `/auth/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: verifySignInBody
    },
      options);
    }
  
/**
 * @summary Lists the sign-in providers that this server has settings for
 */
export const listProviders = (
    
 options: SecondParameter<typeof sendCall<ListProviders200>>,) => {
      return sendCall<ListProviders200>(
      {url: `/auth/providers`, method: 'GET'
    },
      options);
    }
  
/**
 * @summary Opened in the system browser; leads to the provider's sign-in page
 */
export const visitProvider = (
    provider: 'google' | 'apple',
    params: VisitProviderParams,
 options: SecondParameter<typeof sendCall<ApiFailure>>,) => {
      return sendCall<ApiFailure>(
      {url: `/auth/${provider}/start`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * @summary Takes Google's answer; leads to the app link
 */
export const returnFromProvider = (
    provider: 'google' | 'apple',
    params: ReturnFromProviderParams,
 options: SecondParameter<typeof sendCall<ApiFailure>>,) => {
      return sendCall<ApiFailure>(
      {url: `/auth/${provider}/callback`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * @summary Takes Apple's posted answer; leads to the app link
 */
export const returnFromProviderByPost = (
    provider: 'google' | 'apple',
    returnFromProviderByPostBody: BodyType<ReturnFromProviderByPostBody>,
 options: SecondParameter<typeof sendCall<ApiFailure>>,) => {const formUrlEncoded = new URLSearchParams();
formUrlEncoded.append(`state`, returnFromProviderByPostBody.state)

      return sendCall<ApiFailure>(
      {url: `/auth/${provider}/callback`, method: 'POST',
      headers: {'Content-Type': 'application/x-www-form-urlencoded', },
       data: formUrlEncoded
    },
      options);
    }
  
/**
 * @summary Trades an app link's code and the app's PKCE verifier for tokens
 */
export const redeemSignIn = (
    redeemSignInBody: BodyType<RedeemSignInBody>,
 options: SecondParameter<typeof sendCall<Session>>,) => {
      return sendCall<Session>(
      {url: `/auth/redeem`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: redeemSignInBody
    },
      options);
    }
  
/**
 * @summary Trades a refresh token for new tokens
 */
export const refreshSession = (
    refreshSessionBody: BodyType<RefreshSessionBody>,
 options: SecondParameter<typeof sendCall<Session>>,) => {
      return sendCall<Session>(
      {url: `/auth/refresh`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: refreshSessionBody
    },
      options);
    }
  
/**
 * @summary Revokes a refresh token and its access tokens
 */
export const signOut = (
    signOutBody: BodyType<SignOutBody>,
 options: SecondParameter<typeof sendCall<void>>,) => {
      return sendCall<void>(
      {url: `/auth/sign-out`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signOutBody
    },
      options);
    }
  
/**
 * @summary Stores changed records, and answers ok or refused for each
 */
export const pushRecords = (
    pushRecordsBodyItem: PushRecordsBodyItem[],
 options: SecondParameter<typeof sendCall<PushAnswer>>,) => {
      return sendCall<PushAnswer>(
      {url: `/sync/push`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: pushRecordsBodyItem
    },
      options);
    }
  
/**
 * @summary Gives a page of the records changed since a cursor
 */
export const pullRecords = (
    params: PullRecordsParams,
 options: SecondParameter<typeof sendCall<PullAnswer>>,) => {
      return sendCall<PullAnswer>(
      {url: `/sync/pull`, method: 'GET',
        params
    },
      options);
    }
  
/**
 * @summary Stores the JPEG whose SHA-256 the record names
 */
export const uploadSnapshot = (
    measurementId: string,
    uploadSnapshotBody: BodyType<Blob>,
 options: SecondParameter<typeof sendCall<void>>,) => {
      return sendCall<void>(
      {url: `/media/${measurementId}`, method: 'PUT',
      headers: {'Content-Type': 'image/jpeg', },
      data: uploadSnapshotBody
    },
      options);
    }
  
/**
 * @summary Gives the record's JPEG, with its SHA-256 as the ETag
 */
export const downloadSnapshot = (
    measurementId: string,
 options: SecondParameter<typeof sendCall<Blob>>,) => {
      return sendCall<Blob>(
      {url: `/media/${measurementId}`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }
  
/**
 * @summary Stores the user's defaults if they are newer, and answers with the winner
 */
export const saveDefaults = (
    userDefaultsInput: BodyType<UserDefaultsInput>,
 options: SecondParameter<typeof sendCall<UserDefaults>>,) => {
      return sendCall<UserDefaults>(
      {url: `/account/defaults`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: userDefaultsInput
    },
      options);
    }
  
/**
 * @summary Deletes the account with its records, snapshots and tokens
 */
export const deleteAccount = (
    
 options: SecondParameter<typeof sendCall<void>>,) => {
      return sendCall<void>(
      {url: `/account`, method: 'DELETE'
    },
      options);
    }
  

type AwaitedInput<T> = PromiseLike<T> | T;

    type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;

export type CheckHealthResult = NonNullable<Awaited<ReturnType<typeof checkHealth>>>
export type StartSignInResult = NonNullable<Awaited<ReturnType<typeof startSignIn>>>
export type VerifySignInResult = NonNullable<Awaited<ReturnType<typeof verifySignIn>>>
export type ListProvidersResult = NonNullable<Awaited<ReturnType<typeof listProviders>>>
export type VisitProviderResult = NonNullable<Awaited<ReturnType<typeof visitProvider>>>
export type ReturnFromProviderResult = NonNullable<Awaited<ReturnType<typeof returnFromProvider>>>
export type ReturnFromProviderByPostResult = NonNullable<Awaited<ReturnType<typeof returnFromProviderByPost>>>
export type RedeemSignInResult = NonNullable<Awaited<ReturnType<typeof redeemSignIn>>>
export type RefreshSessionResult = NonNullable<Awaited<ReturnType<typeof refreshSession>>>
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>
export type PushRecordsResult = NonNullable<Awaited<ReturnType<typeof pushRecords>>>
export type PullRecordsResult = NonNullable<Awaited<ReturnType<typeof pullRecords>>>
export type UploadSnapshotResult = NonNullable<Awaited<ReturnType<typeof uploadSnapshot>>>
export type DownloadSnapshotResult = NonNullable<Awaited<ReturnType<typeof downloadSnapshot>>>
export type SaveDefaultsResult = NonNullable<Awaited<ReturnType<typeof saveDefaults>>>
export type DeleteAccountResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>
