package httpapi

import (
	"bytes"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

// PullChanges serves GET /sync.
func (s *Server) PullChanges(c fiber.Ctx, params api.PullChangesParams) error {
	var since domain.Cursor
	if params.Since != nil {
		var err error
		if since, err = domain.ParseCursor(*params.Since); err != nil {
			return domain.FieldErrors{"since": domain.FieldInvalid}.Err()
		}
	}
	var page bytes.Buffer
	if err := s.Store.WriteSyncPage(c.Context(), &page, getCaller(c).UserID, since); err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	if !c.Request().Header.HasAcceptEncoding("gzip") {
		return c.Send(page.Bytes())
	}
	c.Set(fiber.HeaderContentEncoding, "gzip")
	return c.Send(fasthttp.AppendGzipBytesLevel(nil, page.Bytes(), fasthttp.CompressBestSpeed))
}

// OpenLiveConnection serves GET /live. Any origin may connect, since the token travels in a message and not in a cookie.
func (s *Server) OpenLiveConnection(c fiber.Ctx) error {
	return websocket.New(s.Hub.ServeConnection)(c)
}
