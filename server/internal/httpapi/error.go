package httpapi

import (
	"errors"

	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/domain"
	"standfest/server/internal/store"
)

var statusByCode = map[domain.ErrorCode]int{
	domain.CodeMalformedRequest:        fiber.StatusBadRequest,
	domain.CodeUnauthorized:            fiber.StatusUnauthorized,
	domain.CodeInvalidCredentials:      fiber.StatusUnauthorized,
	domain.CodeForbidden:               fiber.StatusForbidden,
	domain.CodeNotFound:                fiber.StatusNotFound,
	domain.CodeClientIDConflict:        fiber.StatusConflict,
	domain.CodeRedDefectOpen:           fiber.StatusConflict,
	domain.CodeEmailTaken:              fiber.StatusConflict,
	domain.CodeAlreadyMember:           fiber.StatusConflict,
	domain.CodePayloadTooLarge:         fiber.StatusRequestEntityTooLarge,
	domain.CodeValidationFailed:        fiber.StatusUnprocessableEntity,
	domain.CodeInvalidCode:             fiber.StatusUnprocessableEntity,
	domain.CodeProfileRequired:         fiber.StatusUnprocessableEntity,
	domain.CodeInvitationEmailMismatch: fiber.StatusUnprocessableEntity,
	domain.CodeInvalidImage:            fiber.StatusUnprocessableEntity,
	domain.CodeImageTooLarge:           fiber.StatusUnprocessableEntity,
	domain.CodeSiteLimitReached:        fiber.StatusUnprocessableEntity,
	domain.CodeScaffoldLimitReached:    fiber.StatusUnprocessableEntity,
	domain.CodeRateLimited:             fiber.StatusTooManyRequests,
	domain.CodeInternalError:           fiber.StatusInternalServerError,
	domain.CodeUnavailable:             fiber.StatusServiceUnavailable,
}

func (s *Server) handleError(c fiber.Ctx, err error) error {
	status, refusal := describeError(err)
	body := api.Error{Code: string(refusal.Code), Message: refusal.Message, FieldErrors: refusal.FieldErrors}
	if body.FieldErrors == nil {
		body.FieldErrors = map[string]string{}
	}
	return c.Status(status).JSON(body)
}

// sendNoContent answers 204 when the operation that returned err succeeded.
func sendNoContent(c fiber.Ctx, err error) error {
	if err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

// describeError is the one mapping from errors to HTTP. Only a domain.Error's text reaches the client.
func describeError(err error) (int, *domain.Error) {
	if refusal, ok := errors.AsType[*domain.Error](err); ok {
		return statusByCode[refusal.Code], refusal
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		return fiberError.Code, domain.Errorf(getCodeOfStatus(fiberError.Code), "%s", fiber.NewError(fiberError.Code).Message)
	}
	if store.IsUnavailable(err) {
		return fiber.StatusServiceUnavailable, domain.Errorf(domain.CodeUnavailable, "the server cannot take the request now; retry later")
	}
	return fiber.StatusInternalServerError, domain.Errorf(domain.CodeInternalError, "see the server log for this X-Request-ID")
}

func getCodeOfStatus(status int) domain.ErrorCode {
	switch {
	case status == fiber.StatusNotFound:
		return domain.CodeNotFound
	case status == fiber.StatusRequestEntityTooLarge:
		return domain.CodePayloadTooLarge
	case status == fiber.StatusRequestTimeout:
		return domain.CodeUnavailable
	case status < fiber.StatusInternalServerError:
		return domain.CodeMalformedRequest
	default:
		return domain.CodeInternalError
	}
}
