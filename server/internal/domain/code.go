package domain

import (
	"crypto/rand"
	"crypto/sha256"
	"strings"
	"time"
	"unicode"
)

const (
	// SignInCodeLifetime and InvitationLifetime count from the moment the code is created.
	SignInCodeLifetime = 15 * time.Minute
	InvitationLifetime = 14 * 24 * time.Hour

	codeAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	codeLength   = 12
)

// Code is 12 characters of Crockford's base32, which is 60 random bits.
type Code string

// NewCode returns a random code.
func NewCode() Code {
	characters := make([]byte, codeLength)
	rand.Read(characters)
	for index, randomByte := range characters {
		characters[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	return Code(characters)
}

// ParseCode ignores case, spaces and dashes, and reads O as 0 and I and L as 1.
func ParseCode(text string) (Code, error) {
	code := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character) || unicode.Is(unicode.Dash, character):
			return -1
		case character == 'O':
			return '0'
		case character == 'I' || character == 'L':
			return '1'
		default:
			return character
		}
	}, strings.ToUpper(text))
	if len(code) != codeLength || strings.Trim(code, codeAlphabet) != "" {
		return "", NewInvalidCodeError()
	}
	return Code(code), nil
}

// NewInvalidCodeError does not tell a malformed code from an unknown, used or expired one.
func NewInvalidCodeError() error {
	return Errorf(CodeInvalidCode, "code is unknown, used or expired")
}

// Hash returns the form in which a code is stored.
func (c Code) Hash() []byte {
	hash := sha256.Sum256([]byte(c))
	return hash[:]
}

// FormatGroups returns the code in groups of four, for reading and typing.
func (c Code) FormatGroups() string {
	return string(c[:4] + "-" + c[4:8] + "-" + c[8:])
}
