import { expect, it } from "vitest";

import {
  applyEnabling,
  applyUploadSuccess,
  createCloudBackupState,
  hasUploadFailed,
  isUploadDue,
} from "./cloudBackupState";

function buildFailedState(overrides = {}) {
  const state = createCloudBackupState("0123456789ABCDEF", "owner-token-000001");
  return { ...state, status: "failed", failureCount: 3, uploadError: "unreachable", ...overrides };
}

it("resets the failure count after a successful upload", () => {
  expect(applyUploadSuccess(buildFailedState(), 1000).failureCount).toBe(0);
});

it("resets the failure count when cloud backup is enabled again", () => {
  expect(applyEnabling(buildFailedState({ isEnabled: false }), 1000).failureCount).toBe(0);
});

it("reports no failure while cloud backup is disabled", () => {
  expect(hasUploadFailed(buildFailedState({ isEnabled: false }))).toBe(false);
});

it("has no upload due while cloud backup is disabled", () => {
  expect(isUploadDue(buildFailedState({ isEnabled: false }), 1000)).toBe(false);
});
