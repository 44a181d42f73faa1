// Package domain holds the product's rules as pure functions, without I/O.
package domain

import "fmt"

// ErrorCode is the machine-readable reason for a refusal. The app translates it.
type ErrorCode string

// The codes of the Error schema in openapi.yaml.
const (
	CodeMalformedRequest        ErrorCode = "malformed_request"
	CodeUnauthorized            ErrorCode = "unauthorized"
	CodeInvalidCredentials      ErrorCode = "invalid_credentials"
	CodeForbidden               ErrorCode = "forbidden"
	CodeNotFound                ErrorCode = "not_found"
	CodeClientIDConflict        ErrorCode = "client_id_conflict"
	CodeRedDefectOpen           ErrorCode = "red_defect_open"
	CodeEmailTaken              ErrorCode = "email_taken"
	CodeAlreadyMember           ErrorCode = "already_member"
	CodePayloadTooLarge         ErrorCode = "payload_too_large"
	CodeValidationFailed        ErrorCode = "validation_failed"
	CodeInvalidCode             ErrorCode = "invalid_code"
	CodeProfileRequired         ErrorCode = "profile_required"
	CodeInvitationEmailMismatch ErrorCode = "invitation_email_mismatch"
	CodeInvalidImage            ErrorCode = "invalid_image"
	CodeImageTooLarge           ErrorCode = "image_too_large"
	CodeSiteLimitReached        ErrorCode = "site_limit_reached"
	CodeScaffoldLimitReached    ErrorCode = "scaffold_limit_reached"
	CodeRateLimited             ErrorCode = "rate_limited"
	CodeInternalError           ErrorCode = "internal_error"
	CodeUnavailable             ErrorCode = "unavailable"
)

// The values of FieldErrors.
const (
	FieldRequired   = "required"
	FieldInvalid    = "invalid"
	FieldTooShort   = "too_short"
	FieldTooLong    = "too_long"
	FieldOutOfRange = "out_of_range"
	FieldIncorrect  = "incorrect"
)

// Error is a refusal that is safe to show to the caller. Any other error is answered with a 5xx.
type Error struct {
	Code        ErrorCode
	Message     string
	FieldErrors FieldErrors
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// Errorf returns an Error without field errors.
func Errorf(code ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// FieldErrors maps a field's path, such as answers.2.value, to one of the Field constants.
type FieldErrors map[string]string

// AddIf records reason for path when isViolated, unless path already has an error.
func (f FieldErrors) AddIf(isViolated bool, path, reason string) {
	if _, exists := f[path]; isViolated && !exists {
		f[path] = reason
	}
}

// Err returns a validation_failed Error, or nil when there are no field errors.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	return &Error{Code: CodeValidationFailed, Message: "the fields in field_errors are invalid", FieldErrors: f}
}
