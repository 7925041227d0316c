// Gives the process that loads it a clock that tests can set.
const RealDate = Date
let readClock = RealDate.now
globalThis.Date = new Proxy(RealDate, {
  construct: (target, values, newTarget) => Reflect.construct(target, values.length > 0 ? values : [readClock()], newTarget),
  get: (target, name) => (name === 'now' ? () => readClock() : Reflect.get(target, name)),
})

export const setClock = (now, frozen) => {
  const offset = now - RealDate.now()
  readClock = frozen ? () => now : () => RealDate.now() + offset
}

if (process.env.CLOCK_START) {
  setClock(RealDate.parse(process.env.CLOCK_START), false)
}
