import { type RefObject, useEffect, useRef, useState } from "react";

import { useServices } from "./servicesContext";
import { getWriteErrorMessage, showWriteErrorToast } from "./toastStore";

type FormSubmission = {
  /** Runs `write`, then `onSuccess`. Ignored while a write is running, and after one succeeds. */
  submitWrite<Result>(
    write: () => Promise<Result>,
    onSuccess: (result: Result) => void,
  ): Promise<void>;
  isFinishedRef: RefObject<boolean>;
  errorMessage: string | undefined;
};

/** The write that ends a form. After a failure the form stays open and can be submitted again. */
export function useFormSubmission(): FormSubmission {
  const { logError } = useServices();
  const isMountedRef = useRef(false);
  const isRunningRef = useRef(false);
  const isFinishedRef = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const submitWrite: FormSubmission["submitWrite"] = async (write, onSuccess) => {
    if (isRunningRef.current || isFinishedRef.current) return;
    isRunningRef.current = true;
    await write().then(
      (result) => {
        isFinishedRef.current = true;
        onSuccess(result);
      },
      (error) => {
        logError("Form submission failed", error);
        if (isMountedRef.current) setErrorMessage(getWriteErrorMessage(error));
        else showWriteErrorToast(error);
      },
    );
    isRunningRef.current = false;
  };

  return { submitWrite, isFinishedRef, errorMessage };
}
