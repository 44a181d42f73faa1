package websocket

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"

	"standfest/server/internal/domain"
	"standfest/server/internal/store"
)

const (
	closeUnauthorized = 4401
	maxMessageBytes   = 4096
	operationTimeout  = 10 * time.Second
	pingInterval      = 30 * time.Second
	pongTimeout       = 2*pingInterval + operationTimeout
	// sessionCheckInterval catches an expiry, which no notification announces.
	sessionCheckInterval = time.Hour
)

var pullMessage = []byte(`{"type":"pull"}`)

// ServeConnection runs one connection and closes it. It is the connection's only writer of messages.
func (h *Hub) ServeConnection(connection *websocket.Conn) {
	var reader sync.WaitGroup
	closeCode := websocket.CloseGoingAway
	err := h.relayChanges(connection, &reader)
	if refusal, ok := errors.AsType[*domain.Error](err); ok && refusal.Code == domain.CodeUnauthorized {
		closeCode = closeUnauthorized
	} else if err != nil {
		closeCode = websocket.CloseTryAgainLater
	}
	closeMessage := websocket.FormatCloseMessage(closeCode, "")
	err = errors.Join(err, connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(operationTimeout)), connection.Close())
	reader.Wait()
	h.logger.Debug("live connection closed", "close_code", closeCode, "reason", err)
}

func (h *Hub) relayChanges(connection *websocket.Conn, reader *sync.WaitGroup) error {
	token, err := readToken(connection)
	if err != nil {
		return err
	}
	caller, err := h.checkToken(token)
	if err != nil {
		return err
	}
	signals := h.subscribe(caller.UserID)
	defer h.unsubscribe(caller.UserID, signals)
	// This sends the first pull, after a second check that catches a revocation just before the subscription.
	sendSignal(signals.accountChanged)

	readError := make(chan error, 1)
	reader.Go(func() { readError <- discardMessages(connection) })
	pingTicks, sessionCheckTicks := time.Tick(pingInterval), time.Tick(sessionCheckInterval)
	for err == nil {
		select {
		case <-signals.siteChanged:
			err = writePull(connection)
		case <-signals.accountChanged:
			if _, err = h.checkToken(token); err == nil {
				err = writePull(connection)
			}
		case <-sessionCheckTicks:
			_, err = h.checkToken(token)
		case <-pingTicks:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(operationTimeout))
		case err = <-readError:
		case <-h.stopped:
			return nil
		}
	}
	return err
}

func (h *Hub) checkToken(token string) (store.Caller, error) {
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()
	return h.authenticator.Authenticate(ctx, token)
}

func readToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(operationTimeout)); err != nil {
		return "", err
	}
	_, content, err := connection.ReadMessage()
	if err != nil {
		return "", fmt.Errorf("read token message: %w", err)
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := json.Unmarshal(content, &message); err != nil {
		return "", domain.Errorf(domain.CodeUnauthorized, "first message is not a JSON object with token")
	}
	return message.Token, nil
}

// discardMessages reads until the connection fails, since pongs and the peer's close arrive only while reading.
func discardMessages(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
	return err
}

func writePull(connection *websocket.Conn) error {
	if err := connection.SetWriteDeadline(time.Now().Add(operationTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(websocket.TextMessage, pullMessage)
}
