package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

// Response is a complete HTTP response.
type Response struct {
	t       *testing.T
	Status  int
	Header  http.Header
	Content []byte
}

// Decode returns the JSON body as T.
func Decode[T any](response Response) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Content, &body))
	return body
}

// RequireStatus fails the test on another status.
func (r Response) RequireStatus(status int) Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %.500s", r.Content)
	return r
}

// RequireError fails the test on another status or error code.
func (r Response) RequireError(status int, code domain.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, string(code), Decode[api.Error](r.RequireStatus(status)).Code)
}

// RequireFieldError fails the test unless the response is a 422 that gives reason for the field at path.
func (r Response) RequireFieldError(path, reason string) {
	r.t.Helper()
	r.RequireError(http.StatusUnprocessableEntity, domain.CodeValidationFailed)
	require.Equal(r.t, reason, Decode[api.Error](r).FieldErrors[path], "body: %s", r.Content)
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := api.LoadSpecification()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(specification)
})

// validateResponse accepts 404 and 405 for a route that openapi.yaml lacks. It checks the schema of JSON bodies only.
func validateResponse(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if err != nil {
		if response.Status == http.StatusNotFound || response.Status == http.StatusMethodNotAllowed {
			return nil
		}
		return fmt.Errorf("status %d from a route outside openapi.yaml: %w", response.Status, err)
	}
	if response.Status < http.StatusBadRequest && route.Operation.Responses.Status(response.Status) == nil {
		return fmt.Errorf("openapi.yaml lists no status %d for %s", response.Status, route.Operation.OperationID)
	}
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Content)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: !isJSON && response.Status < http.StatusBadRequest},
	})
}
