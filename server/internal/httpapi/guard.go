package httpapi

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/store"
)

type localKey int

const (
	callerKey localKey = iota
	bodyKey
)

// registerGuards puts a guard ahead of each generated route, so that no handler can lack authentication or validation.
func (s *Server) registerGuards(app *fiber.App) error {
	specification, err := api.LoadSpecification()
	if err != nil {
		return fmt.Errorf("load openapi.yaml: %w", err)
	}
	toFiberPath := strings.NewReplacer("{", ":", "}", "")
	for path, item := range specification.Paths.Map() {
		for method, operation := range item.Operations() {
			parameters := slices.Concat(item.Parameters, operation.Parameters)
			app.Add([]string{method}, toFiberPath.Replace(path), s.newGuard(operation, parameters))
		}
	}
	return nil
}

// newGuard authenticates first, so that a bad token gets 401 whatever else is wrong with the request.
func (s *Server) newGuard(operation *openapi3.Operation, parameters openapi3.Parameters) fiber.Handler {
	isPublic := operation.Security != nil && len(*operation.Security) == 0
	return func(c fiber.Ctx) error {
		if !isPublic {
			if err := s.authenticateRequest(c); err != nil {
				return err
			}
		}
		if err := validateParameters(c, parameters); err != nil {
			return err
		}
		if operation.RequestBody != nil {
			body, err := readValidBody(c, operation.RequestBody.Value.Content)
			if err != nil {
				return err
			}
			c.Locals(bodyKey, body)
		}
		ctx, cancel := context.WithTimeout(c.Context(), handlerTimeout)
		defer cancel()
		c.SetContext(ctx)
		return c.Next()
	}
}

func (s *Server) authenticateRequest(c fiber.Ctx) error {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		token = ""
	}
	ctx, cancel := context.WithTimeout(c.Context(), handlerTimeout)
	defer cancel()
	caller, err := s.Authenticator.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	c.Locals(callerKey, caller)
	return nil
}

// getCaller panics on a route that openapi.yaml marks as public.
func getCaller(c fiber.Ctx) store.Caller {
	return c.Locals(callerKey).(store.Caller)
}
