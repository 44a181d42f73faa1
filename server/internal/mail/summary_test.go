package mail_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/mail"
)

func newStormBlock(scaffoldCount int) mail.Content {
	block := mail.Content{Kind: mail.KindBlock, SiteName: "Rathaus", Cause: "storm"}
	for index := range scaffoldCount {
		block.ScaffoldLabels = append(block.ScaffoldLabels, strconv.Itoa(index))
	}
	return block
}

func TestSummaryListsARepeatedBlockOnce(t *testing.T) {
	summary := mail.Content{Kind: mail.KindBlockSummary}

	summary.AddItems(newStormBlock(1))
	summary.AddItems(newStormBlock(1))

	require.Len(t, summary.Items, 1)
}

func TestSummaryCountsTheBlocksPastItsLimit(t *testing.T) {
	summary := mail.Content{Kind: mail.KindBlockSummary}
	summary.AddItems(newStormBlock(203))

	message, err := summary.Compose("jana@example.test", api.LanguageEn, "")

	require.NoError(t, err)
	require.Contains(t, message.Body, "- 199, Rathaus: Storm\n- and 3 more\n")
}
