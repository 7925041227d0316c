import { admits, byStart, type Landing, landingOn, type Lane, type Piece, type Placements } from './lanes'

const gentler = (a: Landing, b: Landing): Landing =>
  (b.inTheWay.length - a.inTheWay.length || b.turnarounds - a.turnarounds) < 0 ? b : a

/**
 * Goes through the bookings in order of start. Each keeps its unit unless a moved one has taken it, and
 * otherwise takes a unit that is idle at its start. With no blocks, a unit that is ready stays usable for
 * good, so this fails only at an instant with more bookings than units, when no plan exists.
 */
export const sweep = (lanes: Lane[], request: Piece): Placements | null => {
  const placements: Placements = new Map()
  const tracks = new Map(lanes.map((lane) => [lane, { lane, busyUntil: -Infinity }]))
  const allTracks = [...tracks.values()]
  const ahead = lanes.flatMap((lane) => lane.pieces.filter((piece) => piece.end > request.start))
  for (const piece of [...ahead, request].sort(byStart)) {
    let track = piece.home && tracks.get(piece.home)
    if (!track || track.busyUntil > piece.start) {
      const landings = allTracks
        .filter(({ lane, busyUntil }) => busyUntil <= piece.start && admits(lane, piece))
        .map(({ lane }) => landingOn(lane, piece))
      if (landings.length === 0) {
        return null
      }
      const { lane } = landings.reduce(gentler)
      placements.set(piece, lane)
      track = tracks.get(lane)
    }
    if (track) {
      track.busyUntil = piece.end
    }
  }
  return placements
}
