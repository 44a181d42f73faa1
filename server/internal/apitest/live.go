package apitest

import (
	"strings"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"
)

// LiveConnection is a client's end of GET /live.
type LiveConnection struct {
	*websocket.Conn
	client *Client
}

// OpenLive connects and sends the client's token, without waiting for the answer.
func (c *Client) OpenLive() LiveConnection {
	c.T.Helper()
	connection, _, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(c.Server.URL, "http")+"/live", nil)
	require.NoError(c.T, err)
	c.T.Cleanup(func() { require.NoError(c.T, connection.Close()) })
	require.NoError(c.T, connection.WriteJSON(Object{"token": c.Token}))
	return LiveConnection{Conn: connection, client: c}
}

// RequirePull waits for the next message, and fails the test unless it says to pull.
func (l LiveConnection) RequirePull() {
	l.client.T.Helper()
	require.NoError(l.client.T, l.SetReadDeadline(time.Now().Add(Timeout)))
	_, message, err := l.ReadMessage()
	require.NoError(l.client.T, err)
	require.JSONEq(l.client.T, `{"type": "pull"}`, string(message))
}

// RequireClose waits for the server to close with that code, and returns the number of messages before it.
func (l LiveConnection) RequireClose(code int) (messageCount int) {
	l.client.T.Helper()
	require.NoError(l.client.T, l.SetReadDeadline(time.Now().Add(Timeout)))
	for ; ; messageCount++ {
		if _, _, err := l.ReadMessage(); err != nil {
			require.True(l.client.T, websocket.IsCloseError(err, code), "expected close code %d, got %v", code, err)
			return messageCount
		}
	}
}
