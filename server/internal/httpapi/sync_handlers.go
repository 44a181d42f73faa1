package httpapi

import (
	"errors"
	"sync"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/klauspost/compress/gzip"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

var compressorPool = sync.Pool{New: func() any { return gzip.NewWriter(nil) }}

// PullChanges serves GET /sync.
func (s *Server) PullChanges(c fiber.Ctx, params api.PullChangesParams) error {
	var since domain.Cursor
	if params.Since != nil {
		var err error
		if since, err = domain.ParseCursor(*params.Since); err != nil {
			return domain.FieldErrors{"since": domain.FieldInvalid}.Err()
		}
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	if !c.Request().Header.HasAcceptEncoding("gzip") {
		return s.Store.WriteSyncPage(c.Context(), c.Response().BodyWriter(), getCaller(c).UserID, since)
	}
	// Compressing while PostgreSQL still sends rows overlaps the two, and keeps the plain page out of memory.
	compressor := compressorPool.Get().(*gzip.Writer)
	defer compressorPool.Put(compressor)
	compressor.Reset(c.Response().BodyWriter())
	if err := errors.Join(s.Store.WriteSyncPage(c.Context(), compressor, getCaller(c).UserID, since), compressor.Close()); err != nil {
		return err
	}
	c.Set(fiber.HeaderContentEncoding, "gzip")
	return nil
}

// OpenLiveConnection serves GET /live. Any origin may connect, since the token travels in a message and not in a cookie.
func (s *Server) OpenLiveConnection(c fiber.Ctx) error {
	return websocket.New(s.Hub.ServeConnection)(c)
}
