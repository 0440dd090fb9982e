import { setImmediate } from 'node:timers/promises';

import { AxiosError } from 'axios';

import { apiClient } from '../../../src/api/client';

/** Short pages leave most lists partly loaded. */
const PAGE_SIZE = 3;

/**
 * Connects the app's API client to `testServer`. A request takes two steps, which the test orders:
 * the server handles it, and its response arrives. Either step can time out instead.
 */
export function connectSteppedNetwork(testServer) {
  const steps = [];

  apiClient.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      const timeOut = () => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT, config));
      function deliverResponse({ status, body }) {
        const response = { status, data: body, headers: {}, config };
        if (status < 400) resolve(response);
        else reject(new AxiosError('error', AxiosError.ERR_BAD_RESPONSE, config, null, response));
      }
      async function handleRequest() {
        const url = apiClient.getUri({ ...config, params: { ...config.params, limit: PAGE_SIZE } });
        const member = { token: config.sessionToken };
        const payload = config.data && JSON.parse(config.data);
        const response = await testServer.sendRequest(member, config.method, url, payload);
        steps.push({ complete: () => deliverResponse(response), timeOut });
      }
      steps.push({ complete: handleRequest, timeOut });
    });

  /** A negative `index` counts from the newest step. */
  async function runStep(index, outcome = 'complete') {
    await setImmediate();
    await steps.splice(index % steps.length, 1)[0]?.[outcome]();
    await setImmediate();
  }

  async function runRemainingSteps(index = 0, outcome = 'complete') {
    do await runStep(index, outcome);
    while (steps.length > 0);
  }

  return { runStep, runRemainingSteps };
}
