interface ErrorBody {
  message: string;
  errors: { message: string }[];
}

export async function requestJson<Result>(path: string, init?: RequestInit): Promise<Result> {
  const response = await fetch(`api/v1${path}`, init);
  const body: unknown = await response.json().catch(() => {
    throw new Error('Something went wrong. Please try again.');
  });
  if (response.ok) return body as Result;
  const { message, errors } = body as ErrorBody;
  throw new Error(errors.map((error) => error.message).join(' ') || message);
}

export async function sendWrite<Result>(method: 'POST' | 'PUT', path: string, body: object): Promise<Result> {
  const { csrf_token: csrfToken } = await requestJson<{ csrf_token: string }>('/session/csrf-token');
  const headers = { 'X-CSRF-Token': csrfToken };
  if (body instanceof FormData) return requestJson(path, { method, headers, body });
  const jsonHeaders = { ...headers, 'Content-Type': 'application/json' };
  return requestJson(path, { method, headers: jsonHeaders, body: JSON.stringify(body) });
}
