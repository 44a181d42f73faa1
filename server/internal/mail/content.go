// Package mail words the server's mails and sends them by SMTP.
package mail

import (
	"context"
	"embed"
	"fmt"
	"strings"
	"text/template"
	"time"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

// Kind names a template in templates/.
type Kind string

// The kinds of mail.
const (
	KindSignIn                 Kind = "sign_in"
	KindInvitation             Kind = "invitation"
	KindAddedToSite            Kind = "added_to_site"
	KindBlock                  Kind = "block"
	KindDeletionWarning        Kind = "deletion_warning"
	KindDeletionCancelled      Kind = "deletion_cancelled"
	KindDeletionRestored       Kind = "deletion_restored"
	KindBlockSummary           Kind = "block_summary"
	KindDeletionWarningSummary Kind = "deletion_warning_summary"
)

// Content is a mail before it is worded. Each kind uses some of the fields.
type Content struct {
	Kind      Kind        `json:"kind"`
	Code      domain.Code `json:"code,omitempty"`
	ActorName string      `json:"actor_name,omitempty"`
	SiteName  string      `json:"site_name,omitempty"`
	Role      api.Role    `json:"role,omitempty"`
	// Cause is an event kind, red_defect or not_released.
	Cause          string    `json:"cause,omitempty"`
	Note           string    `json:"note,omitempty"`
	ScaffoldLabels []string  `json:"scaffold_labels,omitempty"`
	Deadline       time.Time `json:"deadline,omitzero"`
	// Items and OmittedItemCount belong to a summary.
	Items            []SummaryItem `json:"items,omitempty"`
	OmittedItemCount int           `json:"omitted_item_count,omitempty"`
}

// Message is a mail in plain text.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Sender delivers a message, or returns an error so that it is tried again.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

//go:embed templates
var templateFiles embed.FS

var templatesByLanguage = map[api.Language]*template.Template{
	api.LanguageDe: template.Must(template.ParseFS(templateFiles, "templates/de.txt")),
	api.LanguageEn: template.Must(template.ParseFS(templateFiles, "templates/en.txt")),
}

// Compose words the content. publicURL is the server's address, for links.
func (c Content) Compose(recipient string, language api.Language, publicURL string) (Message, error) {
	values := struct {
		Content
		PublicURL string
	}{c, strings.TrimSuffix(publicURL, "/")}
	var subject, body strings.Builder
	for name, output := range map[string]*strings.Builder{string(c.Kind) + ".subject": &subject, string(c.Kind): &body} {
		if err := templatesByLanguage[language].ExecuteTemplate(output, name, values); err != nil {
			return Message{}, fmt.Errorf("compose %s mail in language %s: %w", c.Kind, language, err)
		}
	}
	return Message{Recipient: recipient, Subject: strings.Join(strings.Fields(subject.String()), " "), Body: body.String()}, nil
}
