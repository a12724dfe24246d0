import { type RefObject, useEffect, useRef, useState } from "react";

import { useServices } from "./servicesContext";
import { getWriteErrorMessage, showWriteErrorToast } from "./toastStore";

export type SubmissionStatus = "idle" | "running" | "succeeded";

type FormSubmission = {
  /** Runs `write`, then `onSuccess`. Ignored while a write is running, and after one succeeds. */
  submitWrite<Result>(
    write: () => Promise<Result>,
    onSuccess: (result: Result) => void,
  ): Promise<void>;
  statusRef: RefObject<SubmissionStatus>;
  errorMessage: string | undefined;
};

/** The write that ends a form. After a failure the form stays open and can be submitted again. */
export function useFormSubmission(): FormSubmission {
  const { logError } = useServices();
  const isMountedRef = useRef(false);
  const statusRef = useRef<SubmissionStatus>("idle");
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const submitWrite: FormSubmission["submitWrite"] = async (write, onSuccess) => {
    if (statusRef.current !== "idle") return;
    statusRef.current = "running";
    await write().then(
      (result) => {
        statusRef.current = "succeeded";
        onSuccess(result);
      },
      (error) => {
        statusRef.current = "idle";
        logError("Form submission failed", error);
        if (isMountedRef.current) setErrorMessage(getWriteErrorMessage(error));
        else showWriteErrorToast(error);
      },
    );
  };

  return { submitWrite, statusRef, errorMessage };
}
