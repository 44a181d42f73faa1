package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"github.com/oapi-codegen/runtime"
	"github.com/valyala/fasthttp"

	"standfest/server/internal/domain"
)

const (
	maxJSONBytes              = 256 << 10
	maxBufferedMultipartBytes = 1 << 20
)

// bindBody returns the body that the guard normalized and validated. Decoding the bytes again would match keys
// without case, and so bypass the schema.
func bindBody[Body any](c fiber.Ctx) (Body, error) {
	var body Body
	if err := runtime.BindJSONValue(c.Locals(bodyKey), &body); err != nil {
		return body, fmt.Errorf("bind validated body to %T: %w", body, err)
	}
	return body, nil
}

func readValidBody(c fiber.Ctx, content openapi3.Content) (any, error) {
	mediaType, readBody := content[fiber.MIMEApplicationJSON], readJSON
	if mediaType == nil {
		mediaType, readBody = content[fiber.MIMEMultipartForm], readMultipartFields
	}
	body, err := readBody(c)
	if err != nil {
		return nil, err
	}
	return validateBody(body, mediaType.Schema.Value)
}

func readJSON(c fiber.Ctx) (map[string]any, error) {
	var content bytes.Buffer
	if stream := c.Request().BodyStream(); stream != nil {
		if _, err := content.ReadFrom(io.LimitReader(stream, maxJSONBytes+1)); err != nil {
			return nil, newIncompleteBodyError(err)
		}
	}
	if content.Len() > maxJSONBytes {
		return nil, domain.Errorf(domain.CodePayloadTooLarge, "body exceeds %d bytes", maxJSONBytes)
	}
	var body map[string]any
	if err := json.Unmarshal(content.Bytes(), &body); err != nil || body == nil {
		return nil, domain.Errorf(domain.CodeMalformedRequest, "body is not a JSON object")
	}
	return body, nil
}

// readMultipartFields lists a file part with an empty value. The handler gets its content from Fiber.
func readMultipartFields(c fiber.Ctx) (map[string]any, error) {
	// Fiber spools a streamed file to disk in 4 KB writes, so a body of the app's usual size is read into memory first.
	if length := c.Request().Header.ContentLength(); length > 0 && length <= maxBufferedMultipartBytes {
		// Request.Body would do the same, but leave a buffer of this size with every connection.
		content := make([]byte, length)
		if _, err := io.ReadFull(c.Request().BodyStream(), content); err != nil {
			return nil, newIncompleteBodyError(err)
		}
		c.Request().SetBodyRaw(content)
	}
	form, err := c.MultipartForm()
	if err != nil {
		return nil, convertMultipartError(err)
	}
	fields := map[string]any{}
	for name, values := range form.Value {
		fields[name] = values[0]
	}
	for name := range form.File {
		fields[name] = ""
	}
	return fields, nil
}

// convertMultipartError keeps a failed disk or connection retryable; the app gives up on any other 4xx.
func convertMultipartError(err error) error {
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return fmt.Errorf("buffer multipart body: %w", err)
	}
	if errors.Is(err, fasthttp.ErrBodyTooLarge) {
		return errPhotoTooLarge
	}
	if _, isNetworkError := errors.AsType[net.Error](err); isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) {
		return newIncompleteBodyError(err)
	}
	return domain.Errorf(domain.CodeMalformedRequest, "body is not multipart/form-data")
}

// newIncompleteBodyError is answered with 408, which the app retries.
func newIncompleteBodyError(cause error) error {
	return fmt.Errorf("%w: read body: %w", fiber.ErrRequestTimeout, cause)
}
