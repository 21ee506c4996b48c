const settle = () => new Promise(setImmediate);

// Mocks the test's timers. The function it returns moves them on in small
// steps, letting promises settle in between.
export const mockTime = ({mock}) => {
  mock.timers.enable({apis: ['setTimeout', 'setInterval', 'Date']});
  return async (milliseconds = 0) => {
    await settle();
    for (let left = milliseconds; left > 0; left -= 250) {
      mock.timers.tick(Math.min(left, 250));
      await settle();
    }
  };
};
