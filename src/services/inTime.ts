/** Rejects once a call has been silent for too long. The call itself goes on. */
export const inTime = <Answer>(call: Promise<Answer>, limitMs: number) =>
  new Promise<Answer>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer')), limitMs);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
