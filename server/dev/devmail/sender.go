// Package devmail stands in for an SMTP server during development.
package devmail

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"time"

	"standfest/server/internal/config"
	"standfest/server/internal/mail"
)

// fileSender prints each mail and writes it to a file whose name has the time and the recipient.
type fileSender struct {
	directory string
}

// NewSender returns the real SMTP sender when SMTP_HOST is set, and otherwise one that writes into directory.
func NewSender(directory string) (mail.Sender, error) {
	if os.Getenv("SMTP_HOST") == "" {
		return fileSender{directory}, os.MkdirAll(directory, 0o750)
	}
	settings, err := config.Parse[config.SMTP]()
	if err != nil {
		return nil, err
	}
	return settings.NewSender()
}

func (s fileSender) Send(_ context.Context, message mail.Message) error {
	text := fmt.Sprintf("To: %s\nSubject: %s\n\n%s", message.Recipient, message.Subject, message.Body)
	fmt.Printf("\n--- Mail ---\n%s------------\n", text)

	// The rename keeps a reader from seeing a partial file.
	temporaryPath := filepath.Join(s.directory, fmt.Sprint(time.Now().UnixNano()))
	if err := os.WriteFile(temporaryPath, []byte(text), 0o600); err != nil {
		return err
	}
	return os.Rename(temporaryPath, temporaryPath+"-"+strings.ReplaceAll(message.Recipient, "/", "_")+".txt")
}
