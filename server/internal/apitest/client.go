package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/dev/devclock"
)

// Password is the password of every account that Register creates.
const Password = "correct horse battery"

// Object is a JSON object.
type Object = map[string]any

// Client sends requests as one user, or without a token.
type Client struct {
	T      *testing.T
	Server *Server
	Token  string
	UserID string
	Email  string
	header http.Header
}

// NewClient returns a client without a token.
func (s *Server) NewClient(t *testing.T) *Client {
	return &Client{T: t, Server: s, header: http.Header{}}
}

// Register creates an account with a unique address, and returns its client.
func (s *Server) Register(t *testing.T, role api.Role) *Client {
	t.Helper()
	client := s.NewClient(t)
	session := Decode[api.Session](client.Post("/auth/register", NewRegistration(Object{"role": role})).RequireStatus(http.StatusCreated))
	client.Token, client.UserID, client.Email = session.Token, session.Profile.ID.String(), session.Profile.Email
	return client
}

// WithHeader returns a copy of the client that also sends that header.
func (c *Client) WithHeader(name, value string) *Client {
	derived := *c
	derived.header = maps.Clone(c.header)
	derived.header.Set(name, value)
	return &derived
}

// At returns a copy of the client whose requests arrive at that server time.
func (c *Client) At(serverTime time.Time) *Client {
	return c.WithHeader(devclock.Header, serverTime.Format(time.RFC3339Nano))
}

// On returns a copy of the client that reports to t and talks to server.
func (c *Client) On(t *testing.T, server *Server) *Client {
	derived := *c
	derived.T, derived.Server = t, server
	return &derived
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.T.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response {
	c.T.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) Response {
	c.T.Helper()
	return c.Send(http.MethodPatch, path, body)
}

// Send sends body as JSON, or no body when it is nil.
func (c *Client) Send(method, path string, body any) Response {
	c.T.Helper()
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.T, err)
	return c.SendBytes(method, path, "application/json", content)
}

// UploadPhoto sends the bytes of a declared photo.
func (c *Client) UploadPhoto(defectID, photoID string, content []byte) Response {
	c.T.Helper()
	contentType, body, err := EncodePhotoUpload(defectID, photoID, content)
	require.NoError(c.T, err)
	return c.SendBytes(http.MethodPost, "/photos", contentType, body)
}

// SendBytes fails the test unless a response arrives and matches openapi.yaml.
func (c *Client) SendBytes(method, path, contentType string, body []byte) Response {
	c.T.Helper()
	response, err := c.TrySendBytes(method, path, contentType, body)
	require.NoError(c.T, err)
	return response
}

// TrySendBytes returns an error in place of failing the test, so it may run in any goroutine.
func (c *Client) TrySendBytes(method, path, contentType string, body []byte) (Response, error) {
	request, err := http.NewRequest(method, c.Server.URL+path, bytes.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	request.Header = c.header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	reply, err := c.Server.HTTPClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer reply.Body.Close()
	content, err := io.ReadAll(reply.Body)
	if err != nil {
		return Response{}, err
	}
	response := Response{t: c.T, Status: reply.StatusCode, Header: reply.Header, Content: content}
	return response, validateResponse(request, response)
}

// EncodePhotoUpload returns the multipart body of POST /photos.
func EncodePhotoUpload(defectID, photoID string, content []byte) (contentType string, body []byte, err error) {
	const fieldBytes = 1024
	buffer := bytes.NewBuffer(make([]byte, 0, len(content)+fieldBytes))
	writer := multipart.NewWriter(buffer)
	for name, value := range map[string]string{"client_id": photoID, "defect_id": defectID} {
		if err := writer.WriteField(name, value); err != nil {
			return "", nil, err
		}
	}
	part, err := writer.CreateFormFile("file", uuid.NewString()+".jpg")
	if err != nil {
		return "", nil, err
	}
	if _, err := part.Write(content); err != nil {
		return "", nil, err
	}
	err = writer.Close()
	return writer.FormDataContentType(), buffer.Bytes(), err
}
