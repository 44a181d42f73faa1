package apitest

import (
	"context"
	"regexp"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\?code=(\w+)`)

// mailbox is shared by all servers, since any server on a database may deliver its mails.
var mailbox = &recordingSender{messagesByRecipient: map[string][]mail.Message{}}

type recordingSender struct {
	mutex               sync.Mutex
	messagesByRecipient map[string][]mail.Message
}

func (r *recordingSender) Send(_ context.Context, message mail.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messagesByRecipient[message.Recipient] = append(r.messagesByRecipient[message.Recipient], message)
	return nil
}

// TakeMails waits until nothing is queued for recipient, and returns the mails that no earlier call returned.
func (s *Server) TakeMails(t *testing.T, recipient string) []mail.Message {
	t.Helper()
	s.WaitForRows(t, 0, "SELECT FROM queued_mails WHERE recipient = $1", recipient)
	mailbox.mutex.Lock()
	defer mailbox.mutex.Unlock()
	defer delete(mailbox.messagesByRecipient, recipient)
	return mailbox.messagesByRecipient[recipient]
}

// TakeCode returns the code in the latest mail to recipient.
func (s *Server) TakeCode(t *testing.T, recipient string) string {
	t.Helper()
	messages := s.TakeMails(t, recipient)
	require.NotEmpty(t, messages)
	match := codePattern.FindStringSubmatch(messages[len(messages)-1].Body)
	require.NotNil(t, match, "the mail has no code")
	return match[1]
}
