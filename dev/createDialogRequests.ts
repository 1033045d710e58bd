import { create } from 'zustand';

interface OpenRequest<Response> {
  subject: string;
  /** Closes the dialog. Undefined means that it was cancelled. */
  respond: (response: Response | undefined) => void;
}

interface DialogRequests<Response> {
  requestResponse: (subject: string) => Promise<Response | undefined>;
  useOpenRequest: () => OpenRequest<Response> | undefined;
}

/** Lets a stand-in service wait for a dialog, as the real service waits for a system sheet. */
export function createDialogRequests<Response>(): DialogRequests<Response> {
  const useOpenRequest = create<OpenRequest<Response> | undefined>(() => undefined);

  async function requestResponse(subject: string): Promise<Response | undefined> {
    const response = await new Promise<Response | undefined>((respond) =>
      useOpenRequest.setState({ subject, respond }, true),
    );
    useOpenRequest.setState(undefined, true);
    return response;
  }

  return { requestResponse, useOpenRequest };
}
