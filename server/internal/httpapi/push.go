package httpapi

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"standfest/server/internal/store"
)

// bindPush returns the identity and the body of a push.
func bindPush[Body any](c fiber.Ctx, deviceTime *time.Time) (store.Push, Body, error) {
	body, err := bindBody[Body](c)
	if err != nil {
		return store.Push{}, body, err
	}
	// The normalized value encodes with sorted keys, so the hash ignores key order and white space.
	members := c.Locals(bodyKey).(map[string]any)
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode([]any{c.Method(), c.Path(), members}); err != nil {
		return store.Push{}, body, fmt.Errorf("hash request: %w", err)
	}
	clientID := uuid.MustParse(members["client_id"].(string))
	return store.Push{ClientID: clientID, Author: getCaller(c), RequestHash: hash.Sum(nil), DeviceTime: deviceTime}, body, nil
}

// servePush binds a push, applies it, and answers with firstStatus, or with 200 for a repeat.
func servePush[Body any](c fiber.Ctx, deviceTime *time.Time, firstStatus int, apply func(store.Push, Body) (store.PushResult, error)) error {
	push, body, err := bindPush[Body](c, deviceTime)
	if err != nil {
		return err
	}
	result, err := apply(push, body)
	if err != nil {
		return err
	}
	return sendPushResult(c, firstStatus, push.ClientID, result)
}

// sendPushResult adds client_id to the record's document.
func sendPushResult(c fiber.Ctx, firstStatus int, clientID uuid.UUID, result store.PushResult) error {
	if !result.IsRepeat {
		c.Status(firstStatus)
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	return c.Send(slices.Concat([]byte(`{"client_id":"`+clientID.String()+`",`), result.Document[len("{"):]))
}
