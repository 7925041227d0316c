/** Stands between the page and its server. The app's own files always load, as they do from a phone's storage. Call it before the app opens. */
export const controlLink = async (page) => {
  const sockets = new Set()
  const link = {
    httpIsUp: true,
    socketIsUp: true,
    /** While true, the server gets each message, and the connection drops before it can answer. */
    losesAnswers: false,
    /** The socket events that the page has sent, as `[name, payload]`. */
    sent: [],
    cutSocket: async () => {
      link.socketIsUp = false
      await Promise.all([...sockets].map((socket) => socket.close()))
      sockets.clear()
    },
    cut: () => {
      link.httpIsUp = false
      return link.cutSocket()
    },
    mend: () => Object.assign(link, { httpIsUp: true, socketIsUp: true, losesAnswers: false }),
  }

  await page.route((url) => !url.pathname.startsWith('/app'), (route) => (link.httpIsUp ? route.continue() : route.abort()))
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (!link.socketIsUp) {
      void socket.close()
      return
    }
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
