/** A queue that runs tasks one at a time, so that no save or reload sees another half done. */
export function createTurns() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    // The caller gets the failure, and the next task runs regardless.
    last = Promise.allSettled([result]);
    return result;
  };
}

/**
 * Makes a thunk that runs in the queue. A slow task delays every save, so read the phone
 * beforehand.
 */
export const exclusive = (task) => (dispatch, getState, inTurn) =>
  inTurn(() => task(dispatch, getState));
