package photo

import (
	"bytes"
	"image"
	"image/jpeg"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzEstimateDecodeBytes(f *testing.F) {
	var seed bytes.Buffer
	require.NoError(f, jpeg.Encode(&seed, image.NewRGBA(image.Rect(0, 0, 8, 8)), nil))
	f.Add(seed.Bytes())
	f.Add(bytes.Replace(seed.Bytes(), []byte{0xff, 0xc0}, []byte{0xff, 0xc2}, 1))
	f.Fuzz(func(t *testing.T, content []byte) {
		reader := bytes.NewReader(content)
		if decodeBytes, err := estimateDecodeBytes(reader); err == nil {
			require.Positive(t, decodeBytes)
			require.Equal(t, len(content), reader.Len(), "the reader is back at its start")
		}
	})
}
