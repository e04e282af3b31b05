export interface DeviceClient {
  callProcedure<Result>(name: string, ...args: unknown[]): Promise<Result>;
  /** Blocks, as MMKV does, so that a write is on disk when it returns. */
  callProcedureSync<Result>(name: string, ...args: unknown[]): Result;
}

function parseResponse<Result>(responseText: string): Result {
  const { result, errorMessage } = JSON.parse(responseText);
  if (errorMessage) {
    throw new Error(errorMessage);
  }
  return result;
}

/** Calls the preview server's stand-ins for the device named `deviceName`. */
export function createDeviceClient(deviceName: string): DeviceClient {
  const baseUrl = `/devices/${encodeURIComponent(deviceName)}`;
  return {
    async callProcedure(name, ...args) {
      const response = await fetch(`${baseUrl}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(args),
      });
      return parseResponse(await response.text());
    },
    callProcedureSync(name, ...args) {
      const request = new XMLHttpRequest();
      request.open('POST', `${baseUrl}/${name}`, false);
      request.setRequestHeader('Content-Type', 'application/json');
      request.send(JSON.stringify(args));
      return parseResponse(request.responseText);
    },
  };
}
