package domain

import (
	"net/mail"
	"strings"
	"time"
)

const (
	// SessionLifetime counts from the session's last use.
	SessionLifetime = 90 * 24 * time.Hour
	// MaxPasswordBytes is the length that bcrypt reads.
	MaxPasswordBytes = 72
)

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(address string) string {
	return strings.ToLower(strings.TrimSpace(address))
}

// IsValidEmail accepts a bare address, without a display name or comment.
func IsValidEmail(address string) bool {
	parsed, err := mail.ParseAddress(address)
	return err == nil && parsed.Address == address
}

// ValidateCredentials checks the address and password of a new account.
func ValidateCredentials(email, password string) error {
	fields := FieldErrors{}
	fields.AddIf(!IsValidEmail(email), "email", FieldInvalid)
	fields.AddIf(len(password) > MaxPasswordBytes, "password", FieldTooLong)
	return fields.Err()
}

// ParseEmail returns the normalized address, or an error for the field email.
func ParseEmail(address string) (string, error) {
	email, fields := NormalizeEmail(address), FieldErrors{}
	fields.AddIf(!IsValidEmail(email), "email", FieldInvalid)
	return email, fields.Err()
}
