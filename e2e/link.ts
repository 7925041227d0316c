/** Stands between the page and its server. The app's own files always load, as they do from a phone's storage. Call it before the app opens. */
export const controlLink = async (page) => {
  const sockets = new Set()
  /** While the socket is cut, new connections wait for this. */
  let outage
  let endOutage
  const link = {
    httpIsUp: true,
    /** While true, the server gets each message, and the connection drops before it can answer. */
    losesAnswers: false,
    /** The socket events that the page has sent, as `[name, payload]`. */
    sent: [],
    cutSocket: async () => {
      outage ??= new Promise((resolve) => (endOutage = resolve))
      await Promise.all([...sockets].map((socket) => socket.close()))
      sockets.clear()
    },
    cut: () => {
      link.httpIsUp = false
      return link.cutSocket()
    },
    mend: () => {
      Object.assign(link, { httpIsUp: true, losesAnswers: false })
      outage = undefined
      endOutage?.()
    },
  }

  await page.route((url) => !url.pathname.startsWith('/app'), (route) => (link.httpIsUp ? route.continue() : route.abort()))
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    await outage
    sockets.add(socket)
    const upstream = socket.connectToServer()
    socket.onMessage((frame) => {
      link.sent.push(...frame.startsWith('42') ? [JSON.parse(frame.replace(/^\d+/, ''))] : [])
      upstream.send(frame)
    })
    upstream.onMessage((frame) => (link.losesAnswers && frame.includes('client_id') ? link.cutSocket() : socket.send(frame)))
  })
  return link
}
