import { addDays, eachDay, MINUTE_MS } from '../src'

/** The rules of stock and of the planner, stated the slow, obvious way. This shares no code with them. */
export const oracleFor = ({ stock, want, clock }) => {
  const { now, today } = clock
  const tomorrow = addDays(today, 1)
  const gap = stock.turnaroundMinutes === null ? null : stock.turnaroundMinutes * MINUTE_MS

  const isLive = (hold) => hold.state !== 'ended'
  const isOverdue = (hold) => hold.state === 'picked_up' && hold.end <= now
  const canMove = (hold) => hold.state === 'accepted' && hold.end > now
  const held = (hold) => (isOverdue(hold) ? { ...hold, end: clock.endOfToday, to: today } : hold)
  const covers = (range, date) => range.from <= date && date <= (range.to ?? date)
  const overlap = (a, b) => a.start < b.end && b.start < a.end
  const tight = (a, b) =>
    (gap === null ? a.from <= b.to && b.from <= a.to : a.start < b.end + gap && b.start < a.end + gap)
  const isBlocked = (unitId, date) => stock.blocks.some((block) => block.unitId === unitId && covers(block, date))
  const horizon = eachDay({ from: today, to: [want, ...stock.holds].map(({ to }) => to).concat(today).sort().at(-1) })
  const daysAhead = (stay) => horizon.filter((date) => covers(stay, date))
  const unitIds = stock.units.filter((unit) => !unit.retiredOn).map((unit) => unit.id)

  const figuresOn = (holds, date) => {
    const touching = holds.filter(isLive).map(held).filter((hold) => covers(hold, date))
    const rows = []
    for (const hold of touching.sort((a, b) => a.start - b.start)) {
      const row = rows.find((each) => each.every((other) => !tight(hold, other)))
      rows.push(...(row ? [] : [[hold]]))
      row?.push(hold)
    }
    const isOut = (unitId) => touching.some((hold) => hold.unitId === unitId && hold.state === 'picked_up')
    return { booked: rows.length, inService: unitIds.filter((id) => isOut(id) || !isBlocked(id, date)).length }
  }

  const present = stock.holds.find((hold) => hold.id === want.id)
  const isOut = present !== undefined && present.state !== 'accepted'
  const wanted = { ...want, state: isOut ? 'picked_up' : 'accepted', isDirect: want.clearOfEnded }
  const others = stock.holds.filter((hold) => hold !== present)
  const isSwap = isOut && want.leavesUnit
  const isNewDay = (date) => !(present && isLive(present) && covers(held(present), date))

  const fullDays = () => (want.limit === 'none' ? [] : daysAhead(want)).filter((date) => {
    const limit = want.limit === 'open' ? stock.overrides.find((each) => each.date === date)?.openUnits : undefined
    const shortWith = (holds) => {
      const { booked, inService } = figuresOn(holds, date)
      return Math.max(0, booked - Math.min(inService, limit ?? Infinity))
    }
    return shortWith([...others, wanted]) > (isNewDay(date) ? 0 : shortWith(stock.holds))
  })

  const waits = (hold, unitId, holds) => hold.state === 'accepted' && hold.end > now && hold.from <= tomorrow
    && holds.some((other) => other.unitId === unitId && other.id !== hold.id && isOverdue(other))
  const isAtRisk = (hold) => canMove(hold)
    && (waits(hold, hold.unitId, stock.holds) || daysAhead(hold).some((date) => isBlocked(hold.unitId, date)))
  const isRescue = Boolean(present && want.leavesUnit && isAtRisk(present))

  /** A hold on a unit. `was` is the hold as it stands before the plan. */
  const entry = (hold, unitId) => ({ hold, unitId, was: hold === wanted ? present : hold })
  const isPlaced = ({ hold, unitId }) => hold === wanted || hold.unitId !== unitId
  const wereTight = (a, b) => a.was && b.was && a.was.unitId === b.was.unitId && tight(held(a.was), held(b.was))
  const becomeTight = (a, b) => tight(held(a.hold), held(b.hold)) && !wereTight(a, b)
  const meet = (a, b) => a !== b && a.unitId === b.unitId && (isPlaced(a) || isPlaced(b))

  const clash = (a, b) => {
    const barsOverlap = [[a, b], [b, a]].every(([one, other]) => isLive(one.hold) || other.hold.isDirect)
    return meet(a, b) && ((barsOverlap && overlap(held(a.hold), held(b.hold))) || (gap !== null && becomeTight(a, b)))
  }

  /** The stock's holds with the wanted one on a unit. After a swap, the old hold has ended. */
  const holdsWith = (unitId) => [...others, { ...wanted, unitId }]
  const fixedEntries = [
    ...others.filter((hold) => !canMove(hold)),
    ...(isSwap ? [{ ...present, state: 'ended', end: now, to: today }] : []),
  ].map((hold) => entry(hold, hold.unitId))

  const mayGo = ({ hold, unitId }, wantedUnitId) => {
    const isServed = (dates) => dates.every((date) => !isBlocked(unitId, date))
    if (hold === wanted) {
      const isHome = present?.unitId === unitId
      const isTaken = isOut && others.some((other) => other.unitId === unitId && other.state === 'picked_up')
      const dates = daysAhead(held(wanted)).filter((date) => !isHome || isNewDay(date))
      return (want.unitId ?? unitId) === unitId && !(isHome && want.leavesUnit) && !isTaken
        && (want.ignoresBlocks || isServed(dates))
    }
    const waitsOn = (id) => waits(hold, id, holdsWith(wantedUnitId))
    const mayWait = () => isAtRisk(hold) || waitsOn(hold.unitId) || (isRescue && hold.start > want.start)
    return hold.unitId === unitId || (isServed(daysAhead(hold)) && (!waitsOn(unitId) || mayWait()))
  }

  /** In order of weight: the wanted booking waits for an overdue car; others do; tight pairs; moves. */
  const costOfEntries = (entries) => {
    const placed = entries.filter(isPlaced)
    const holds = holdsWith(placed.find(({ hold }) => hold === wanted).unitId)
    const waiting = placed.filter(({ hold, unitId, was }) => waits(hold, unitId, holds)
      && !(was && waits(was, was.unitId, holds) && (hold !== wanted || was.unitId === unitId)))
    const wantedWaits = waiting.filter(({ hold }) => hold === wanted).length
    const live = entries.filter(({ hold }) => isLive(hold))
    const pairs = live.flatMap((a, index) => live.slice(index).filter((b) => meet(a, b) && becomeTight(a, b)))
    return [wantedWaits, waiting.length - wantedWaits, pairs.length, placed.length - 1]
  }

  const entriesAfter = (plan) => {
    const targets = new Map(plan.moves.map((move) => [move.bookingId, move.toUnitId]))
    const movable = others.filter(canMove).map((hold) => entry(hold, targets.get(hold.id) ?? hold.unitId))
    return [entry(wanted, plan.unitId), ...movable, ...fixedEntries]
  }

  const faultsOf = (plan) => {
    const entries = entriesAfter(plan)
    const placed = entries.filter(isPlaced)
    const endsAtRisk = ({ bookingId, toUnitId }) =>
      waits(others.find(({ id }) => id === bookingId), toUnitId, holdsWith(plan.unitId))
    return [
      ...fullDays().map((date) => `${date} is full`),
      ...(placed.length === plan.moves.length + 1 ? [] : ['a move is repeated, not allowed or changes nothing']),
      ...placed.filter((each) => !mayGo(each, plan.unitId)).map(({ hold }) => `${hold.id} may not have its unit`),
      ...placed.filter((each) => entries.some((other) => clash(each, other))).map(({ hold }) => `${hold.id} clashes`),
      ...plan.moves.filter((move) => move.atRisk !== endsAtRisk(move)).map((move) => `${move.bookingId} misleads`),
    ]
  }

  /** Tries every unit for every booking. Null when nothing fits. */
  const leastCost = () => {
    let least = null
    const visit = (entries, [hold, ...rest]) => {
      if (hold) {
        const wantedUnitId = entries.find((each) => each.hold === wanted)?.unitId
        unitIds.map((unitId) => entry(hold, unitId))
          .filter((next) => !entries.some((other) => clash(next, other)) && mayGo(next, wantedUnitId))
          .forEach((next) => visit([...entries, next], rest))
        return
      }
      const cost = costOfEntries(entries)
      const isPointless = isRescue && cost[0] > 0 && cost[3] > 0
      const isLess = !least || cost.map((part, index) => part - least[index]).find((step) => step !== 0) < 0
      least = isLess && !isPointless ? cost : least
    }
    if (fullDays().length === 0) {
      visit(fixedEntries, [wanted, ...others.filter(canMove)])
    }
    return least
  }

  return {
    figuresOn: (date) => figuresOn(stock.holds, date),
    atRiskIds: () => stock.holds.filter(isAtRisk).map(({ id }) => id),
    plainUnitIds: () => unitIds.filter((unitId) => faultsOf({ unitId, moves: [] }).length === 0),
    costOf: (plan) => plan && costOfEntries(entriesAfter(plan)),
    fullDays,
    faultsOf,
    leastCost,
  }
}
