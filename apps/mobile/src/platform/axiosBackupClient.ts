import { MAX_BACKUP_BYTES, OWNER_TOKEN_HEADER } from "@meantime/domain";
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from "axios";
import { strToU8 } from "fflate";

import type { BackupClient, BackupRequestFailure } from "./backupClient";
import { gzipInChunks } from "./gzipInChunks";

const TIMEOUT_MS = 15_000;

/** `serverUrl` is null in a build without a server address; requests are then `notConfigured`. */
export function createAxiosBackupClient(serverUrl: string | null): BackupClient {
  /** Sends one request. A response that `parseResponse` maps to undefined is `refused`. */
  async function sendRequest<const Outcome>(
    request: AxiosRequestConfig,
    parseResponse: (response: AxiosResponse<string>) => Outcome | undefined,
  ): Promise<Outcome | BackupRequestFailure> {
    if (serverUrl === null) return { kind: "notConfigured" };

    // On iOS `timeout` limits only idle time; the signal limits the whole request.
    const abortController = new AbortController();
    const abortTimer = setTimeout(() => abortController.abort(), TIMEOUT_MS);
    try {
      const response = await axios.request<string>({
        ...request,
        baseURL: serverUrl,
        timeout: TIMEOUT_MS,
        signal: abortController.signal,
        responseType: "text",
        validateStatus: null,
      });
      return parseResponse(response) ?? { kind: "refused", httpStatus: response.status };
    } catch (error) {
      if (isAxiosError(error)) return { kind: "unreachable" };
      throw error;
    } finally {
      clearTimeout(abortTimer);
    }
  }

  function sendCommand<const Kind>(
    request: AxiosRequestConfig,
    kindByStatus: Record<number, Kind>,
  ): Promise<{ kind: Kind } | BackupRequestFailure> {
    return sendRequest(request, ({ status }) => {
      const kind = kindByStatus[status];
      return kind === undefined ? undefined : { kind };
    });
  }

  return {
    async uploadBackup({ code, ownerToken, backupJson }) {
      const backupBytes = strToU8(backupJson);
      if (backupBytes.length > MAX_BACKUP_BYTES) return { kind: "tooLarge" };
      return sendCommand(
        {
          method: "PUT",
          url: getBackupPath(code),
          // Not `Content-Encoding: gzip`: with a binary body, React Native removes that header on
          // Android (NetworkingModule.kt) and compresses again on iOS (RCTNetworking.mm).
          headers: { "Content-Type": "application/gzip", [OWNER_TOKEN_HEADER]: ownerToken },
          data: await gzipInChunks(backupBytes),
        },
        { 200: "ok", 412: "conflict", 413: "tooLarge" },
      );
    },

    downloadBackup(code) {
      return sendRequest({ url: getBackupPath(code) }, ({ status, headers, data }) => {
        if (status === 404) return { kind: "notFound" };
        if (status !== 200 || typeof headers.etag !== "string") return undefined;
        return { kind: "ok", backupJson: data, revision: headers.etag };
      });
    },

    claimBackup({ code, ownerToken, revision }) {
      return sendCommand(
        {
          method: "PUT",
          url: `${getBackupPath(code)}/owner`,
          headers: { "If-Match": revision, [OWNER_TOKEN_HEADER]: ownerToken },
        },
        { 200: "ok", 404: "notFound", 412: "conflict" },
      );
    },

    deleteBackup({ code, ownerToken }) {
      return sendCommand(
        {
          method: "DELETE",
          url: getBackupPath(code),
          headers: { [OWNER_TOKEN_HEADER]: ownerToken },
        },
        { 200: "ok", 412: "conflict" },
      );
    },
  };
}

function getBackupPath(code: string): string {
  return `/backup/${encodeURIComponent(code)}`;
}
