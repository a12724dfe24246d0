import { createNodeServices } from "@meantime/dev/nodeServices";
import { DAY_MS } from "@meantime/domain";
import { defineTask } from "expo-task-manager";
import { expect, it, vi } from "vitest";

import { enableCloudBackup } from "../../usecases/backup/cloudSettings";
import { registerCloudBackupTask } from "./registerCloudBackupTask";

vi.mock("expo-task-manager", () => ({ defineTask: vi.fn() }));
vi.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async () => {},
}));

it("uploads a due backup when the system runs the task in the background", async () => {
  const services = await createNodeServices();
  await enableCloudBackup(services);
  services.clock.advanceTime(DAY_MS);
  registerCloudBackupTask(services);
  const [, runTask] = vi.mocked(defineTask).mock.calls[0];

  await runTask();

  expect(services.backupClient.getUploadCount()).toBe(2);
});
